/** @jest-environment ./test/repository/sqliteEnvironment.js */
import './suites';
