/** Where the Cloud Functions run (Mumbai). Create the Firestore database in the same region. */
export const FUNCTIONS_REGION = 'asia-south1';
