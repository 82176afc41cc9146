import { createSlice } from "@reduxjs/toolkit";

export const recallFeedSlice = createSlice({ name: "recallFeed", initialState: {}, reducers: {} });
