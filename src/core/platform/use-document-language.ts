import type { Language } from '../domain/language';

/** Only a web page has a document to label. */
export function useDocumentLanguage(_language: Language): void {}
