rules_version = '2';

// Clients only read. Every write goes through a Cloud Function, which verifies the owner's secret or the
// voter's token. Whatever is not allowed below is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    // shareId is a 256-bit value known only to the owner, so it is the read credential.
    // `list` would reveal it.
    match /shares/{shareId} {
      allow get: if true;

      match /votes/{voteId} {
        allow read: if true;
      }
    }
  }
}
