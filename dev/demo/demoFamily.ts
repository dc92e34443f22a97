import type { Person } from '../stage/person';

export type DemoFamily = Record<'jo' | 'alex' | 'sam' | 'mia' | 'nana', Person>;
