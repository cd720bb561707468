import type { NewsFilter } from '@/domain/news-filter';

export interface FilterControlProps {
  filter: NewsFilter;
  onChange: (changes: Partial<NewsFilter>) => void;
}
