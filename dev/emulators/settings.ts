import firebaseJson from '../../firebase.json';

const { firestore, functions, hosting } = firebaseJson.emulators;

/** The prefix `demo-` keeps the Firebase CLI and SDKs away from live services. */
export const PROJECT_ID = 'demo-rankshape';

export const EMULATOR_HOST = hosting.host;
export const FIRESTORE_PORT = firestore.port;
export const FUNCTIONS_PORT = functions.port;
export const HOSTING_PORT = hosting.port;
export const VOTER_ORIGIN = `http://${EMULATOR_HOST}:${HOSTING_PORT}`;
