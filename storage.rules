rules_version = '2';

// Files reach the server in a command and come back through an expiring signed URL.
service firebase.storage {
  match /b/{bucket}/o {
    match /{path=**} {
      allow read, write: if false;
    }
  }
}
