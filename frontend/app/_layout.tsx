import { Stack } from 'expo-router';

// PLACEHOLDER
export default Stack;
