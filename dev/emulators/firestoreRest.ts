import { EMULATOR_HOST, FIRESTORE_PORT, PROJECT_ID } from './settings';

const DOCUMENTS_URL = `http://${EMULATOR_HOST}:${FIRESTORE_PORT}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;

/** The emulator's documented administrator credential, to which security rules do not apply. */
const ADMIN_HEADERS = { Authorization: 'Bearer owner' };

type RestFields = Record<string, RestValue>;

interface RestValue {
  stringValue?: string;
  booleanValue?: boolean;
  integerValue?: string;
  doubleValue?: number;
  arrayValue?: { values?: RestValue[] };
  mapValue?: { fields?: RestFields };
}

interface RestDocument {
  name: string;
  fields: RestFields;
}

function decodeValue(value: RestValue): unknown {
  if (value.mapValue) return decodeFields(value.mapValue.fields ?? {});
  if (value.arrayValue) return (value.arrayValue.values ?? []).map(decodeValue);
  if (value.integerValue) return Number(value.integerValue);
  return value.stringValue ?? value.booleanValue ?? value.doubleValue ?? null;
}

function decodeFields<Document>(fields: RestFields): Document {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [name, decodeValue(value)]),
  ) as Document;
}

async function parseResponse<Body>(response: Response): Promise<Body> {
  if (!response.ok)
    throw new Error(`Firestore responded with status ${response.status}: ${await response.text()}`);
  return (await response.json()) as Body;
}

export async function readDocument<Document>(documentPath: string): Promise<Document | undefined> {
  const response = await fetch(`${DOCUMENTS_URL}/${documentPath}`, { headers: ADMIN_HEADERS });
  if (response.status === 404) return undefined;
  return decodeFields<Document>((await parseResponse<RestDocument>(response)).fields);
}

export async function listDocuments<Document>(
  parentPath: string,
  collectionId: string,
): Promise<(Document & { id: string })[]> {
  const response = await fetch(`${DOCUMENTS_URL}/${parentPath}:runQuery`, {
    method: 'POST',
    headers: ADMIN_HEADERS,
    body: JSON.stringify({ structuredQuery: { from: [{ collectionId }] } }),
  });
  const rows = await parseResponse<{ document?: RestDocument }[]>(response);
  return rows
    .flatMap((row) => row.document ?? [])
    .map(({ name, fields }) => ({
      id: name.slice(name.lastIndexOf('/') + 1),
      ...decodeFields<Document>(fields),
    }));
}

export async function setIntegerField(documentPath: string, fieldName: string, value: number): Promise<void> {
  const response = await fetch(`${DOCUMENTS_URL}/${documentPath}?updateMask.fieldPaths=${fieldName}`, {
    method: 'PATCH',
    headers: ADMIN_HEADERS,
    body: JSON.stringify({ fields: { [fieldName]: { integerValue: value } } }),
  });
  await parseResponse(response);
}
