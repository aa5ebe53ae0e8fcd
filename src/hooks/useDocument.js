import {createContext, useContext} from 'react';
import {useStore} from 'zustand';

export const DocumentContext = createContext(null);

/** `edit`, `undo`, `redo` and `snapshot` of the open document. They never change. */
export const useDocumentActions = () => useContext(DocumentContext);

/** The open item, or the part of it that `select` picks. */
export const useDocument = (select = item => item) =>
  useStore(useDocumentActions().state, ({item}) => select(item));
