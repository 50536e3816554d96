export { Footer } from './Footer';
export { FormScreen } from './FormScreen';
export { CardSeparator, ListContent } from './ListContent';
export { PageHeader } from './PageHeader';
export { PendingContent, PendingState } from './PendingContent';
export { Screen } from './Screen';
export { ScrollContent } from './ScrollContent';
export { StackHeader } from './StackHeader';
export { TabBar, type TabIcons } from './TabBar';
