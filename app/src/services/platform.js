import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createAsyncStorage } from 'markdown-vault/sdk';

export const CLIENT_PARTS = { socketAuth: 'header' };

export const createReplicaParts = () => ({ newId: randomUUID, storage: createAsyncStorage(AsyncStorage) });
