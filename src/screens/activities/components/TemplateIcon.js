import Illustration from '../../../components/Illustration';
import {TEMPLATE_ARTWORK} from '../templateArtwork';

/** An unknown `template` gets the artwork of a custom activity. */
const TemplateIcon = ({template, size}) => (
  <Illustration
    name={(TEMPLATE_ARTWORK[template] ?? TEMPLATE_ARTWORK.custom).illustration}
    width={size}
    height={size}
  />
);

export default TemplateIcon;
