from kithline.domain import Domain

domain = Domain()
