import type { Repo } from '../db/Repo';
import type { Settings } from '../domain/records';
import type { Services } from '../services/Services';
import type { IsoDate } from '../utils/dates';
import { createRequiredContext } from './createRequiredContext';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');

export const [RepoContext, useRepo] = createRequiredContext<Repo>('RepoContext');

export const [SettingsContext, useSettings] = createRequiredContext<Settings>('SettingsContext');

/** The device's current calendar day. It follows midnight and a return from the background. */
export const [TodayContext, useToday] = createRequiredContext<IsoDate>('TodayContext');
