import * as en from './translations/en';
import * as es from './translations/es';
import * as pt from './translations/pt';

export const resources = { en, es, pt };
