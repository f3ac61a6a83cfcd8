import { defineBatch } from './defineBatch';

defineBatch(0);
