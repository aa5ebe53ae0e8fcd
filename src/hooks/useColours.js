import {createContext, useContext} from 'react';
import {colours} from '../constants/theme';

export const ColoursContext = createContext(colours);

/** The colours of the ground that a component stands on: page or stage. */
export const useColours = () => useContext(ColoursContext);
