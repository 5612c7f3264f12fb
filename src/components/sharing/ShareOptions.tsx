import { useState, type ReactNode } from 'react';

import type { Document } from '../../services/documents/Document';
import {
  createPdfContent,
  createTextContent,
  type ShareContent,
} from '../../services/documents/shareContent';
import { Card, ListCard } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { ListRow, RadioRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { ShareButtons } from './ShareButtons';
import { useShare } from './useShare';

export interface ShareFormat {
  title: string;
  subtitle: string;
  icon: IconName;
  content: ShareContent;
  /** The contents as text, if they can be shown that way. */
  previewText?: string;
  /** Shown above the preview while the format is selected. */
  controls?: ReactNode;
}

/** The PDF and plain text formats of a document. `timestamp` dates the file name. */
export function listDocumentFormats(
  document: Document,
  timestamp: string,
): [ShareFormat, ShareFormat] {
  const textContent = createTextContent(document);
  const previewText = textContent.message.body;
  return [
    {
      title: 'PDF',
      subtitle: 'To print or keep on file',
      icon: 'file-document-outline',
      content: createPdfContent(document, timestamp),
      previewText,
    },
    {
      title: 'Plain text',
      subtitle: 'The same details in a message',
      icon: 'text-long',
      content: textContent,
      previewText,
    },
  ];
}

export function createSocialFormat(summary: string): ShareFormat {
  return {
    title: 'Social post',
    subtitle: 'A short summary that’s safe to post',
    icon: 'account-group-outline',
    content: { message: { subject: 'Tankside', body: summary } },
    previewText: summary,
  };
}

export function ShareOptions({ formats }: { formats: [ShareFormat, ...ShareFormat[]] }): ReactNode {
  const shareContent = useShare();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const { content, controls, previewText } = formats[selectedIndex] ?? formats[0];
  return (
    <Screen footer={<ShareButtons onShare={(destination) => shareContent(content, destination)} />}>
      <ListCard>
        {formats.map(({ title, subtitle, icon }, index) => (
          <RadioRow
            key={title}
            title={title}
            subtitle={subtitle}
            icon={icon}
            isChecked={index === selectedIndex}
            onPress={() => setSelectedIndex(index)}
          />
        ))}
      </ListCard>
      {controls}
      <Section title="What you’ll send">
        {content.file && (
          <ListCard>
            <ListRow icon="paperclip" title={content.file.name} />
          </ListCard>
        )}
        {previewText !== undefined && (
          <Card>
            <Text selectable>{previewText}</Text>
          </Card>
        )}
      </Section>
    </Screen>
  );
}
