import {createContext, useContext} from 'react';

export const RuntimeContext = createContext(null);

/** @returns {typeof import('../config/buildConfig').buildConfig} */
export const useConfig = () => useContext(RuntimeContext).config;

export const useAdapters = () => useContext(RuntimeContext).adapters;
