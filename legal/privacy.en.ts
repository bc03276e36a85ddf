import { APP_NAME } from '@/config/appName';

import type { LegalSection } from './types';
import { YANDEX_PRIVACY_URL } from './urls';

export const ENGLISH_PRIVACY_NOTICE: LegalSection[] = [
  {
    heading: 'In short',
    paragraphs: [
      `You can read every place and walk every tour without an account. ${APP_NAME} shows no advertising and has no analytics of its own. The app talks to the museum’s server and, only if you agree, to Yandex for the map.`,
    ],
  },
  {
    heading: 'The museum’s server',
    paragraphs: [
      'To deliver texts, pictures, audio and search results, the server receives your IP address, your language and what you ask for. Its logs hold no search text, position, email address or sign-in code.',
      'To limit abuse, it counts some requests, such as sign-in attempts and wrong tour codes, under a hash of the IP address, the email address or both. A counter is deleted soon after it expires. The legal basis is our legitimate interest in a working and secure service (Art. 6(1)(f) GDPR).',
    ],
  },
  {
    heading: 'Your location',
    paragraphs: [
      'The app uses your location only if you allow it in your phone’s settings. Nearby places, distances and your arrival at a stop are worked out on your phone.',
      'When you ask for directions, your position and your destination go to the museum’s server, which calculates the route and stores neither. The same happens when you leave the route. If you use your location to position a place, it is saved and published as that place’s position.',
      'When you plan a walk, its starting point, which may be your position, goes to the museum’s server with your filter or the places that you chose. The server works out the walk and stores none of this. A walk’s link names only its stops, although they can show roughly where you started.',
      'During a tour or a navigation, the app keeps using your location while the screen is locked. This stops when you end it, or after 30 minutes without movement. You can withdraw the permission at any time (Art. 6(1)(a) GDPR).',
    ],
  },
  {
    heading: 'The map from Yandex',
    paragraphs: [
      'The base map is drawn by Yandex MapKit. Nothing contacts Yandex until you agree. After that, Yandex receives your IP address, technical data and identifiers of your device, and the map areas that you view. These show roughly where you are whenever the map follows your position. Searches, routes and account details are not sent to Yandex.',
      'Yandex may process this data outside the European Union, including in Russia. The EU has not recognised that country’s data protection as adequate: its authorities may gain access, and your rights may be hard to enforce there.',
      'The legal basis is your consent (Art. 6(1)(a) and Art. 49(1)(a) GDPR). You can withdraw it under Account, with “Show the Yandex map”. The app then shows no map; close it completely to also end the map software that is already running. Lists and tours keep working.',
    ],
    links: [{ label: 'Yandex privacy policy', url: YANDEX_PRIVACY_URL }],
  },
  {
    heading: 'On your phone',
    paragraphs: [
      'The app keeps your settings, saved places, walks with their starting points, tour progress, downloads, unsent drafts and content that you have opened on your phone. Your sign-in is kept in the phone’s secure storage. Your drafts and copies of your tours stay after you sign out, where only your account can open them, until you remove the app or delete the account while signed in on this phone. An export of your data stays in the app’s cache until you sign out or the system clears it. Your phone’s own backup may include this data, but not your sign-in.',
      'Texts are read aloud by your phone’s speech service. Depending on its settings, its maker may process them online. The app sees only the photos and files that you pick. It notices whether a call is in progress, so that no audio starts during one, but not who is calling.',
    ],
  },
  {
    heading: 'Your answers on a tour',
    paragraphs: [
      'Answers to a tour’s questions stay on your phone, and in its own backup if that includes them. Neither the museum nor your teacher receives them unless you choose “Send answers”; they then go to the app and the person that you pick. Anyone who uses the phone can read them, so on a shared phone delete them at the end of the tour, or under Account, “Answers”.',
    ],
  },
  {
    heading: 'Shared links and web pages',
    paragraphs: [
      'Links to places, tours and walks lead to pages on the museum’s server. They set no cookies and load nothing from anyone else. The server does not store or log which places a walk’s link holds.',
    ],
  },
  {
    heading: 'If you have an account',
    paragraphs: [
      'We store your email address, your display name if you give one, your roles and the date on which the account was created. We use the address to send you sign-in codes and the decisions on your proposals. Editors also get at most one email a day about what is waiting, which they can turn off. A code lasts 10 minutes and a sign-in 30 days; both are stored only as hashes. Of other users, only the museum’s editors can see your address, and your display name beside your proposals. If an editor grants your address a role before you have signed in, that creates your account.',
      'We also store your tours and proposals with their pictures. Location, author and camera data are removed from pictures, audio and video. Unused uploads are deleted after a week, and the pictures of a rejected proposal 12 months after the rejection. A published tour is open to everyone, or to everyone with its code, as you choose. A proposal becomes public when an editor approves it. Editors can see who changed the museum’s content. The legal basis is Art. 6(1)(b) GDPR.',
    ],
  },
  {
    heading: 'Reporting a tour',
    paragraphs: [
      'If you report a tour, the museum’s editors receive the reason and the details that you give, but not who you are. They also see the display name of the tour’s author. If they take the tour down or bar its author from publishing, we store that decision with the account (Art. 6(1)(f) GDPR).',
    ],
  },
  {
    heading: 'Suggesting a correction',
    paragraphs: [
      'If you suggest a correction, the museum’s editors receive your text and, if you give it, your email address, which they use only to reply. Nobody else sees either, and neither is linked to an account. Both are deleted when an editor marks the correction as done. The legal basis is our legitimate interest in accurate content (Art. 6(1)(f) GDPR).',
    ],
  },
  {
    heading: 'Your rights',
    paragraphs: [
      'Under Account, “Export my data” gives you a copy. “Delete my account and data” removes your account, sign-ins, tours and the pictures of your rejected proposals at once; your proposals and other uploads stay, with no link to you. So that your other phones erase their data too, hashes of your sign-in tokens stay for at most 30 days, with no link to you. Deleted data stays in the server’s backups for at most 30 days. You can also delete the account without the app, on a page of the museum’s server.',
      'You have the right to access, correct, erase and transfer your data, to restrict or object to its processing, and to withdraw a consent for the future. Write to the address above. You can also complain to a data protection authority, for example the Hessian Commissioner for Data Protection and Freedom of Information.',
    ],
  },
];
