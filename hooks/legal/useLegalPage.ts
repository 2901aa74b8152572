import {Linking, Platform} from 'react-native';

import LEGAL from '@/constants/legal.json';
import {publisherLines} from '@/services/legal/publisher';
import {announceError} from '@/store/toastStore';

export type LegalName = 'privacy' | 'terms';

type Section = {
  heading: string;
  paragraphs: string[];
  platform?: string;
  link?: {label: string; url: string};
};

type LegalPage = {
  title: string;
  summary: string;
  sections: Section[];
  open(url: string): void;
};

export function useLegalPage(name: LegalName): LegalPage {
  const {contact} = LEGAL;
  const sections: Section[] = [
    ...LEGAL[name].sections,
    {...contact, paragraphs: [...contact.paragraphs, ...publisherLines()]},
  ];
  return {
    ...LEGAL[name],
    sections: sections.filter(
      ({platform}) => !platform || platform === Platform.OS,
    ),
    open: url => void Linking.openURL(url).catch(announceError),
  };
}
