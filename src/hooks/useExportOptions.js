import {getCountry} from 'react-native-localize';
import {create} from 'zustand';

const LETTER_COUNTRIES = ['US', 'CA', 'MX'];

/** Kept while the app runs, so that a stack of sheets is set up once. */
export const useExportOptions = create(() => ({
  format: 'pdf',
  paper: LETTER_COUNTRIES.includes(getCountry()) ? 'Letter' : 'A4',
  orientation: 'portrait',
  notes: true,
  table: true,
}));
