// Phones lack nothing that the app's libraries assume.
export {};
