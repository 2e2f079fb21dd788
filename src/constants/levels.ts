import type {Level} from '../api/types';

export const LEVELS: readonly Level[] = ['beginner', 'intermediate', 'expert'];
