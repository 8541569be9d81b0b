export const TRAINING_TABLES = ''; // PLACEHOLDER
