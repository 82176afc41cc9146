import { createSlice } from "@reduxjs/toolkit";

export const stockViewSlice = createSlice({ name: "stockView", initialState: {}, reducers: {} });
