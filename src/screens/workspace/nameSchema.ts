import { z } from 'zod';

const MAX_NAME_LENGTH = 200;

export function createNameSchema(requiredMessage: string) {
  return z.string().trim().min(1, requiredMessage).max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);
}

export const personNameSchema = createNameSchema('Enter your name.');
export const organizationNameSchema = createNameSchema("Enter the organization's name.");
