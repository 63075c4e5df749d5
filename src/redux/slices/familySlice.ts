import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CheckLog, FamilyContact } from '@/types/safety';

interface FamilyState {
  contacts: FamilyContact[];
  /** Newest first. */
  checkLogs: CheckLog[];
}

const initialState: FamilyState = { contacts: [], checkLogs: [] };

export const familySlice = createSlice({
  name: 'family',
  initialState,
  reducers: {
    upsertContact({ contacts }, { payload: contact }: PayloadAction<FamilyContact>) {
      const index = contacts.findIndex(({ id }) => id === contact.id);
      if (index === -1) contacts.push(contact);
      else contacts[index] = contact;
    },
    removeContact(state, { payload: contactId }: PayloadAction<string>) {
      state.contacts = state.contacts.filter(({ id }) => id !== contactId);
      state.checkLogs = state.checkLogs.filter((checkLog) => checkLog.contactId !== contactId);
    },
    upsertCheckLog(state, { payload: checkLog }: PayloadAction<CheckLog>) {
      state.checkLogs = [checkLog, ...state.checkLogs.filter(({ id }) => id !== checkLog.id)];
    },
    removeCheckLog(state, { payload: checkLogId }: PayloadAction<string>) {
      state.checkLogs = state.checkLogs.filter(({ id }) => id !== checkLogId);
    },
  },
  selectors: {
    selectContacts: (state) => state.contacts,
    selectContact: (state, contactId: string) => state.contacts.find(({ id }) => id === contactId),
    selectCheckLogs: (state) => state.checkLogs,
    selectLatestCheckLog: (state, contactId: string) =>
      state.checkLogs.find((checkLog) => checkLog.contactId === contactId),
  },
});

export const { upsertContact, removeContact, upsertCheckLog, removeCheckLog } = familySlice.actions;
export const { selectContacts, selectContact, selectCheckLogs, selectLatestCheckLog } =
  familySlice.selectors;
