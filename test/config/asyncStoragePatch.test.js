import { readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = path.join(
  path.dirname(require.resolve('@react-native-async-storage/async-storage/package.json')),
  'android/src/main/java/com/reactnativecommunity/asyncstorage',
);

function readJavaMethod(className, signature) {
  const source = readFileSync(path.join(SOURCE_DIRECTORY, `${className}.java`), 'utf8');
  const [, sourceAfterSignature] = source.split(signature);
  const [methodBody] = sourceAfterSignature.split('\n  }');
  return methodBody;
}

test('a failed open does not delete the database', () => {
  const method = readJavaMethod('ReactDatabaseSupplier', 'boolean ensureDatabase()');
  expect(method).not.toContain('deleteDatabase');
});

test('a failed open is returned to the caller instead of thrown', () => {
  const method = readJavaMethod('AsyncStorageModule', 'boolean ensureDatabase()');
  expect(method).toMatch(/catch \(SQLiteException e\) \{[^}]*return false;/);
});

test('corruption is logged instead of deleting the database', () => {
  const method = readJavaMethod('ReactDatabaseSupplier', 'private ReactDatabaseSupplier(');
  expect(method).toMatch(/DATABASE_VERSION,\s+database -> FLog\.e\(/);
});
