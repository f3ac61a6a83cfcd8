import { defineBatch } from './defineBatch';

defineBatch(1);
