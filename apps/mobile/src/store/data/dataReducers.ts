import { type ActionCreatorWithPayload, createAction, type Reducer } from "@reduxjs/toolkit";
import { type DataState, INITIAL_DATA } from "./dataState";

/** Replaces `state.staged`, which redux-persist writes. */
export const stageData = createAction<DataState>("data/stage");

/** Replaces `state.data`, which the app reads. */
export const publishData = createAction<DataState>("data/publish");

/** A plain reducer, because Immer would traverse every loaded record to freeze it. */
function createReplacingReducer(
  actionCreator: ActionCreatorWithPayload<DataState>,
): Reducer<DataState> {
  return (state = INITIAL_DATA, action) => (actionCreator.match(action) ? action.payload : state);
}

export const stagedDataReducer = createReplacingReducer(stageData);
export const publishedDataReducer = createReplacingReducer(publishData);
