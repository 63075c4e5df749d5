import type { TFunction } from 'i18next';

import { formatPhoneNumber } from '@/domain/safety/phoneNumber';
import type { Language } from '@/types/device';
import type { CheckLog, FamilyContact, SafetyStatus } from '@/types/safety';

import { getTranslator } from '.';
import { formatDateTime } from './dateFormat';

interface SafetyLog {
  statuses: SafetyStatus[];
  contacts: FamilyContact[];
  checkLogs: CheckLog[];
}

function formatStatusSentence({ status, facilityName }: SafetyStatus, t: TFunction): string {
  return facilityName
    ? t('safety.share.evacuatedTo', { facilityName })
    : t(`safety.share.statuses.${status}`);
}

function joinLines(lines: (string | null | undefined)[]): string {
  return lines.filter(Boolean).join('\n');
}

/** The text carries the record's own time, so that a late delivery is not read as a new report. */
export function composeStatusText(
  record: SafetyStatus,
  language: Language,
  address?: string,
): string {
  const t = getTranslator(language);
  return joinLines([
    t('safety.share.heading', { time: formatDateTime(record.createdAt, language) }),
    formatStatusSentence(record, t),
    address && t('safety.share.address', { address }),
    record.message,
  ]);
}

function formatStatusEntry(record: SafetyStatus, language: Language): string {
  const t = getTranslator(language);
  const { createdAt, message, sharedAt } = record;
  return joinLines([
    `${formatDateTime(createdAt, language)}  ${formatStatusSentence(record, t)}`,
    message,
    sharedAt && t('safety.history.sharedAt', { time: formatDateTime(sharedAt, language) }),
  ]);
}

function formatContactEntry(
  contact: FamilyContact,
  checkLogs: CheckLog[],
  language: Language,
): string {
  const t = getTranslator(language);
  const checkLines = checkLogs
    .filter(({ contactId }) => contactId === contact.id)
    .flatMap(({ checkedAt, result, note }) => [
      `${formatDateTime(checkedAt, language)}  ${t(`safety.results.${result}`)}`,
      note,
    ]);
  return joinLines([
    [contact.name, contact.relation, formatPhoneNumber(contact.phone)].filter(Boolean).join(' / '),
    joinLines(checkLines) || t('safety.family.notChecked'),
  ]);
}

export function composeSafetyLog(
  { statuses, contacts, checkLogs }: SafetyLog,
  language: Language,
  nowMs: number,
): string {
  const t = getTranslator(language);
  const paragraphs = [
    joinLines([
      t('safety.export.heading'),
      t('safety.export.exportedAt', { time: formatDateTime(nowMs, language) }),
    ]),
    statuses.length > 0 && `■ ${t('safety.myStatus.title')}`,
    ...statuses.map((record) => formatStatusEntry(record, language)),
    contacts.length > 0 && `■ ${t('safety.family.title')}`,
    ...contacts.map((contact) => formatContactEntry(contact, checkLogs, language)),
  ];
  return `${paragraphs.filter(Boolean).join('\n\n')}\n`;
}
