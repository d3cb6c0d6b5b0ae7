rules_version = '2';

// Tarn has no accounts and stores nothing on the server, so no client owns any document.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
