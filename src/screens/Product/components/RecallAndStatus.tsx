import { Fragment, type ReactNode } from "react";

import { ProductRecallNotice } from "@components/recalls/ProductRecallNotice";
import type { RecallSubject } from "@domain/recalls/recallMatch";
import { useProductRecallsQuery } from "@hooks/recalls";

type RecallAndStatusProps = {
  subject: RecallSubject;
  /** A short form of `children`, shown above an open recall that would push them out of view. */
  summary?: ReactNode;
  children: ReactNode;
};

/** An open recall goes above `children`, where a small screen shows it; any other result below. */
export function RecallAndStatus({ subject, summary, children }: RecallAndStatusProps) {
  const { data: recalls } = useProductRecallsQuery(subject);
  const isRecalled = recalls?.some(({ isEarlier }) => !isEarlier) ?? false;
  // The keys keep both mounted when they swap, so that neither vibrates or announces twice.
  const notice = <ProductRecallNotice key="recall" subject={subject} />;
  const status = <Fragment key="status">{children}</Fragment>;
  const statusSummary = <Fragment key="summary">{summary}</Fragment>;
  return isRecalled ? [statusSummary, notice, status] : [status, notice];
}
