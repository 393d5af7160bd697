// A toggle that is not drawn again when the chart beside it is, given choices that are constant.
import { memo } from 'react';
import ChoiceToggle from '../../ui/ChoiceToggle';

const StillToggle = memo(ChoiceToggle) as typeof ChoiceToggle;

export default StillToggle;
