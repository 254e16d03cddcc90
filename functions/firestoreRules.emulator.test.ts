import { assertFails, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { createShare, generateToken, readVotes, submitVote } from '@rankshape/dev/emulators/client';
import { EMULATOR_HOST, FIRESTORE_PORT, PROJECT_ID } from '@rankshape/dev/emulators/settings';

let environment;
let share;
let sharePath;
let votePath;

beforeAll(async () => {
  setLogLevel('silent');
  // Without a `rules` option, the rules under test are those that the emulator loaded through firebase.json.
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host: EMULATOR_HOST, port: FIRESTORE_PORT },
  });
  share = await createShare();
  await submitVote(share.linkId, { nickname: 'Ana' });
  const [vote] = await readVotes(share.shareId);
  sharePath = `shares/${share.shareId}`;
  votePath = `${sharePath}/votes/${vote.id}`;
});

afterAll(() => environment.cleanup());

describe.each([
  ['an anonymous client', () => environment.unauthenticatedContext()],
  ['a signed-in client with an admin claim', () => environment.authenticatedContext('u1', { admin: true })],
])('%s', (_, createContext) => {
  let firestore;

  beforeAll(() => {
    firestore = createContext().firestore();
  });

  test('reads a share by its shareId', async () => {
    expect((await firestore.doc(sharePath).get()).get('title')).toBe('Lunch spots');
  });

  test('lists the votes of a share by its shareId', async () => {
    const { docs } = await firestore.collection(`${sharePath}/votes`).get();

    expect(docs.map((vote) => vote.get('nickname'))).toEqual(['Ana']);
  });

  test('reads no share by its linkId', async () => {
    expect((await firestore.doc(`shares/${share.linkId}`).get()).exists).toBe(false);
  });

  test('reads no votes by a linkId', async () => {
    expect((await firestore.collection(`shares/${share.linkId}/votes`).get()).size).toBe(0);
  });

  test.each([
    ['list shares', () => firestore.collection('shares').get()],
    [
      'query shares by linkId',
      () => firestore.collection('shares').where('linkId', '==', share.linkId).limit(1).get(),
    ],
    ['query the shares collection group', () => firestore.collectionGroup('shares').get()],
    ['query the votes collection group', () => firestore.collectionGroup('votes').get()],
    ['create a share', () => firestore.doc(`shares/${generateToken()}`).set({ title: 'New' })],
    ['update a share', () => firestore.doc(sharePath).update({ open: false })],
    [
      'update a share with its secret',
      () => firestore.doc(sharePath).update({ shareSecret: share.shareSecret }),
    ],
    ['replace the owner of a share', () => firestore.doc(sharePath).update({ ownerHash: generateToken() })],
    ['add a paid feature to a share', () => firestore.doc(sharePath).update({ isPremium: true })],
    ['delete a share', () => firestore.doc(sharePath).delete()],
    ['create a vote', () => firestore.collection(`${sharePath}/votes`).add({ nickname: 'Ben' })],
    ['update a vote', () => firestore.doc(votePath).update({ nickname: 'Ben' })],
    ['delete a vote', () => firestore.doc(votePath).delete()],
  ])('cannot %s', async (_, sendRequest) => {
    await assertFails(sendRequest());
  });

  describe.each([
    ['a user', () => 'users/u1'],
    ['a role', () => 'roles/u1'],
    ['an entitlement', () => 'entitlements/u1'],
    ['a role under a share', () => `${sharePath}/roles/u1`],
  ])('given the path of %s', (_, getPath) => {
    test('cannot write it', async () => {
      await assertFails(firestore.doc(getPath()).set({ role: 'admin' }));
    });

    test('cannot read it', async () => {
      await assertFails(firestore.doc(getPath()).get());
    });
  });
});
