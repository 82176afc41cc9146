import type { ReactNode } from "react";

import { ProductRecallNotice } from "@components/recalls/ProductRecallNotice";
import type { RecallSubject } from "@domain/recalls/recallMatch";
import { useProductRecallsQuery } from "@hooks/recalls";

type RecallAndStatusProps = { subject: RecallSubject; children: ReactNode };

/** An open recall goes above `children`, where a small screen shows it; any other result below. */
export function RecallAndStatus({ subject, children }: RecallAndStatusProps) {
  const { data: recalls } = useProductRecallsQuery(subject);
  const isRecalled = recalls?.some(({ isEarlier }) => !isEarlier) ?? false;
  return (
    <>
      {isRecalled ? <ProductRecallNotice subject={subject} /> : null}
      {children}
      {isRecalled ? null : <ProductRecallNotice subject={subject} />}
    </>
  );
}
