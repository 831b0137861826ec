import { errorCodes, pick, types } from '@react-native-documents/picker';

// Some Android providers report a CSV file as plain text.
const SPREADSHEET_TYPES = [types.csv, types.plainText, types.xlsx];

export const documentPicker = {
  async pickSpreadsheet() {
    try {
      const [document] = await pick({ type: SPREADSHEET_TYPES });
      const name = document.name ?? 'spreadsheet';
      const part = { uri: document.uri, name, type: document.type ?? 'application/octet-stream' };
      return { name, sizeBytes: document.size, part };
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
