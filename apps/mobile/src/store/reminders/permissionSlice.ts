import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { PermissionStatus } from "../../platform/services";
import type { RootState } from "../storeTypes";

export const permissionSlice = createSlice({
  name: "notificationPermission",
  initialState: null as PermissionStatus | null,
  reducers: { setPermission: (_state, action: PayloadAction<PermissionStatus>) => action.payload },
});

export const { setPermission } = permissionSlice.actions;

export const selectPermission = (state: RootState): PermissionStatus | null =>
  state.notificationPermission;
