// Only iOS has Apple's own sign-in sheet. Elsewhere, Apple is reached through the browser.
import type { AppleSheet } from './sign-in-types';

export const appleSheet: AppleSheet | null = null;
