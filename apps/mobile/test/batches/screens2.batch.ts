import { defineBatch } from './defineBatch';

defineBatch(2);
