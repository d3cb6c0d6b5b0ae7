const { initializeTestEnvironment } = require('@firebase/rules-unit-testing');
const firestore = require('firebase/firestore');

const { projectId } = require('../../dev/emulators/settings.json');
const { emulators } = require('../../firebase.json');

const { collection, deleteDoc, doc, getDoc, getDocs, setDoc, setLogLevel, updateDoc } = firestore;

const OPERATIONS = {
  'read users/alice': (database) => getDoc(doc(database, 'users/alice')),
  'list users': (database) => getDocs(collection(database, 'users')),
  'overwrite users/alice': (database) => setDoc(doc(database, 'users/alice'), { name: 'Al' }),
  'delete users/alice': (database) => deleteDoc(doc(database, 'users/alice')),
  'set a role': (database) => updateDoc(doc(database, 'users/alice'), { role: 'admin' }),
  'set a plan': (database) => updateDoc(doc(database, 'users/alice'), { plan: 'paid' }),
  'create users/bob': (database) => setDoc(doc(database, 'users/bob'), { name: 'Bob' }),
  'create a document under users/alice': (database) =>
    setDoc(doc(database, 'users/alice/entries/1'), { text: 'Hi' }),
  'create a document in another collection': (database) =>
    setDoc(doc(database, 'messages/1'), { ownerId: 'alice' }),
};

let environment;

beforeAll(async () => {
  // The SDK otherwise prints each denied write.
  setLogLevel('silent');
  // The emulator has loaded firestore.rules through firebase.json.
  const { host, port } = emulators.firestore;
  environment = await initializeTestEnvironment({ projectId, firestore: { host, port } });
  await environment.withSecurityRulesDisabled((context) =>
    setDoc(doc(context.firestore(), 'users/alice'), { name: 'Alice' }),
  );
});

afterAll(() => environment.cleanup());

describe.each([
  ['a signed-out client', () => environment.unauthenticatedContext()],
  ['the signed-in user alice', () => environment.authenticatedContext('alice')],
  ['a user with an admin claim', () => environment.authenticatedContext('eve', { role: 'admin' })],
])('%s', (_, createContext) => {
  test.each(Object.entries(OPERATIONS))('cannot %s', async (_, runOperation) => {
    await expect(runOperation(createContext().firestore())).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});
