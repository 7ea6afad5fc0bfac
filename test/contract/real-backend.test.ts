import { test } from '../support/api-test';
import { contractSuite } from './suite';

contractSuite(test);
