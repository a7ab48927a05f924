import { getDateInZone, type LocalDate } from "@inchstone/domain";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import type { Clock } from "../platform/services";
import type { AppThunk, ClockState, RootState } from "./storeTypes";

/** `openStore` replaces it before the store is used. */
const initialState: ClockState = { today: "2000-01-01", timeZone: "UTC" };

export const clockSlice = createSlice({
  name: "clock",
  initialState,
  reducers: { setClock: (_state, action: PayloadAction<ClockState>) => action.payload },
});

function readClock(clock: Clock): ClockState {
  const timeZone = clock.getTimeZone();
  return { today: getDateInZone(clock.getTime(), timeZone), timeZone };
}

/** Updates the date and time zone in the store if the device's have changed. */
export function refreshClock(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const current = readClock(clock);
    if (!shallowEqual(current, getState().clock)) dispatch(clockSlice.actions.setClock(current));
  };
}

export const selectToday = (state: RootState): LocalDate => state.clock.today;
export const selectTimeZone = (state: RootState): string => state.clock.timeZone;
