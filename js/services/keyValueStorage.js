import {createAsyncStorage} from '@react-native-async-storage/async-storage';

// The name identifies the database file. Changing it hides every stored record.
export const keyValueStorage = createAsyncStorage('turcica');
