// Hermes has no Intl.Segmenter.
export { countGraphemes as countCharacters } from 'unicode-segmenter/grapheme'
