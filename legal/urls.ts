export const YANDEX_PRIVACY_URL = 'https://yandex.com/legal/confidential/';
export const YANDEX_TERMS_URL = 'https://yandex.com/legal/maps_termsofuse/';
export const OPENSTREETMAP_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';
