import { about } from './about';
import { account } from './account';
import { activity } from './activity';
import { challenges } from './challenges';
import { charts } from './charts';
import { coach } from './coach';
import { common } from './common';
import { data } from './data';
import { dates } from './dates';
import { food } from './food';
import { goals } from './goals';
import { history } from './history';
import { onboarding } from './onboarding';
import { premium } from './premium';
import { reminders } from './reminders';
import { settings } from './settings';
import { startup } from './startup';
import { support } from './support';
import { system } from './system';
import { today } from './today';
import { units } from './units';
import { weight } from './weight';
import { widget } from './widget';

export const en = {
  about,
  account,
  activity,
  challenges,
  charts,
  coach,
  common,
  data,
  dates,
  food,
  goals,
  history,
  onboarding,
  premium,
  reminders,
  settings,
  startup,
  support,
  system,
  today,
  units,
  weight,
  widget,
} as const;
