/** The version of what is stored, in Firestore and on the phone. */
export const FORMAT = 2;
