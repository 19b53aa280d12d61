import type { Profile } from '../../domain/profile';
import { defineRecord } from './defineRecord';

export const profileRecord = defineRecord<Profile | null>('profile', null);
