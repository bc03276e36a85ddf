export const topicPreview = {
  start: 'Preview as a visitor',
  bar: 'Preview, for editors only: {{title}}',
  end: 'End',
  endLabel: 'End the preview',
  tourNotice:
    'This topic is a draft. Publish the tour when it is ready: visitors get it only once you publish the topic.',
  startNotice: 'You can start, download and share this tour once its topic is published.',
};
