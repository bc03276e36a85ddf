import type { SoftwareLicense } from '../../legal/types';

export interface PackageLicense {
  name: string;
  /** The SPDX identifier in package.json. */
  licenseId: string | undefined;
  author: string | undefined;
  /** The contents of the package's licence files. */
  texts: string[];
}

/** The licences that we may ship, each with the words at which its terms begin. */
const LICENSE_TYPES = [
  { id: 'OFL-1.1', title: 'SIL Open Font License 1.1', start: /This Font Software is licensed/ },
  { id: 'Apache-2.0', title: 'Apache License 2.0', start: /Apache License\s+Version 2\.0/ },
  { id: 'MIT', title: 'MIT License', start: /Permission is hereby granted/ },
  { id: '0BSD', title: 'Zero-Clause BSD License', start: /Permission to use,[^.]*granted\./ },
  { id: 'ISC', title: 'ISC License', start: /Permission to use, copy, modify/ },
  { id: 'BSD', title: 'BSD License', start: /Redistribution and use/ },
];
/** A licence's title line, or the Markdown of a heading. */
const HEADING = /^\W*[\w -]*licen[cs]e[\w ()]*$|^#+|^[=-]{3,}/gim;

const collapseWhitespace = (text: string) => text.replace(/\s+/g, ' ').trim();

const findLicenseType = (text: string) => LICENSE_TYPES.find(({ start }) => start.test(text));

/** Splits a licence file into the copyright notice, which differs by package, and the terms. */
function parseLicense(packageName: string, text: string) {
  const type = findLicenseType(text);
  if (!type) throw new Error(`${packageName} has a licence that is not in LICENSE_TYPES`);
  const termsIndex = text.search(type.start);
  return {
    packageName,
    type,
    copyright: collapseWhitespace(text.slice(0, termsIndex).replace(HEADING, '')),
    terms: text
      .slice(termsIndex)
      .split(/\n\s*\n/)
      .map(collapseWhitespace)
      .filter((paragraph) => /\w/.test(paragraph)),
  };
}

type ParsedLicense = ReturnType<typeof parseLicense>;

/** Ignores the line wrapping, case and punctuation in which copies of one licence differ. */
const toTermsKey = ({ terms }: ParsedLicense) =>
  terms
    .join('')
    .toLowerCase()
    .replace(/[^a-z]/g, '');

/** The groups with the most items first. */
function groupBy<Item>(items: Item[], getKey: (item: Item) => string): [Item, ...Item[]][] {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const group = groups.get(getKey(item));
    if (group) group.push(item);
    else groups.set(getKey(item), [item]);
  }
  return [...groups.values()].sort((first, second) => second.length - first.length);
}

function formatNotices(licenses: ParsedLicense[]): string[] {
  return groupBy(licenses, ({ copyright }) => copyright).map((group) => {
    const packageNames = [...new Set(group.map(({ packageName }) => packageName))].sort();
    return [packageNames.join(', '), group[0].copyright].filter(Boolean).join(': ');
  });
}

/** True when the package has no licence file, or one that only names the declared licence. */
function lacksTerms({ licenseId, texts }: PackageLicense): boolean {
  return texts.every((text) => !findLicenseType(text) && text.includes(`${licenseId} license`));
}

/** Lists each distinct licence text once, with the notices of the packages that it covers. */
export function groupLicenses(packages: PackageLicense[]): SoftwareLicense[] {
  const sortedPackages = [...packages].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  );
  const licenses = sortedPackages
    .filter((item) => !lacksTerms(item))
    .flatMap(({ name, texts }) => texts.map((text) => parseLicense(name, text)));
  const groups = groupBy(licenses, toTermsKey);

  // These join the most common text of the licence that they declare.
  for (const { name, licenseId, author = '', texts } of sortedPackages.filter(lacksTerms)) {
    const group = groups.find(([{ type }]) => type.id === licenseId);
    if (!group) throw new Error(`${name} has no licence file, and declares ${licenseId}`);
    const authorName = author.replace(/\s*[<(].*/, '');
    const copyright =
      /^Copyright(.+\n)+/m.exec(texts.join('\n'))?.[0] ?? (authorName && `by ${authorName}`);
    group.push({ ...group[0], packageName: name, copyright: collapseWhitespace(copyright) });
  }

  return groups.map((group) => ({
    title: group[0].type.title,
    notices: formatNotices(group),
    terms: group[0].terms,
  }));
}
