import { createSlice } from "@reduxjs/toolkit";

export const recipeSearchSlice = createSlice({
  name: "recipeSearch",
  initialState: {},
  reducers: {},
});
