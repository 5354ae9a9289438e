export { randomUUID as randomSecret } from 'expo-crypto';
