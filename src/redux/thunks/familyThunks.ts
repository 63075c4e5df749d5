import { MAX_CONTACT_COUNT } from '@/constants/safety';
import type { CheckLog, FamilyContact } from '@/types/safety';

import {
  removeCheckLog,
  removeContact,
  selectContacts,
  upsertCheckLog,
  upsertContact,
} from '../slices/familySlice';
import type { AppThunk } from '../store';

/** Adds `contact`, or replaces the contact with its id. Resolves after the write. */
export function saveContact(contact: FamilyContact): AppThunk {
  return async (_dispatch, getState, { getPersistence }) => {
    const otherContacts = selectContacts(getState()).filter(({ id }) => id !== contact.id);
    if (otherContacts.length >= MAX_CONTACT_COUNT) {
      throw new Error(`cannot add contact "${contact.id}": the limit is ${MAX_CONTACT_COUNT}`);
    }
    await getPersistence().saveChange('family', upsertContact(contact));
  };
}

/** Also deletes the contact's check logs. */
export function deleteContact(contactId: string): AppThunk {
  return (_dispatch, _getState, { getPersistence }) =>
    getPersistence().saveChange('family', removeContact(contactId));
}

export function saveCheckLog(checkLog: CheckLog): AppThunk {
  return (_dispatch, _getState, { getPersistence }) =>
    getPersistence().saveChange('family', upsertCheckLog(checkLog));
}

export function deleteCheckLog(checkLogId: string): AppThunk {
  return (_dispatch, _getState, { getPersistence }) =>
    getPersistence().saveChange('family', removeCheckLog(checkLogId));
}
