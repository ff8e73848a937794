import { createNameSchema } from '../../components';

export const personNameSchema = createNameSchema('Enter your name.');
export const organizationNameSchema = createNameSchema("Enter the organization's name.");
