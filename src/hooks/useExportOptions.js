import {create} from 'zustand';

/** Kept while the app runs, so that a stack of sheets is set up once. */
export const useExportOptions = create(() => ({
  format: 'pdf',
  paper: 'A4',
  orientation: 'portrait',
  notes: true,
  table: true,
}));
