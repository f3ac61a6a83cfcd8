import { defineBatch } from './defineBatch';

defineBatch(3);
